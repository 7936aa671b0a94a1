// Tests sign in thousands of times. The hashes are real, but made at the least cost that argon2 allows.
jest.mock('@node-rs/argon2', () => {
  const argon2 = jest.requireActual('@node-rs/argon2');
  return { ...argon2, hash: (password) => argon2.hash(password, { memoryCost: 8, timeCost: 1 }) };
});

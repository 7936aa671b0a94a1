import { fillFrame, type Frame, loadSharp, UNREADABLE } from './image-encoding';

// The program that `fillFrames` starts. It takes a picture as its input, and prints it as it fills the frame.

async function main(): Promise<void> {
  const frame = JSON.parse(process.argv[2] ?? '') as Frame;
  // Outside the `try`, since a library that does not load is no fault of the picture.
  const [chunks] = await Promise.all([process.stdin.toArray(), loadSharp()]);
  try {
    process.stdout.write(await fillFrame(Buffer.concat(chunks), frame));
  } catch {
    process.exitCode = UNREADABLE;
  }
}

void main();

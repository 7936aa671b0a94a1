/* Chrome before 88 drops each of Pico's rules that has :where(). A page needs these of them. */
@supports not selector(:where(a)) {
  html {
    background-color: var(--pico-background-color);
    color: var(--pico-color);
    font-family: var(--pico-font-family);
    line-height: var(--pico-line-height);
  }

  a {
    color: var(--pico-primary);
  }
}

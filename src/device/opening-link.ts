// A QR code or a shared link opens the web app, never this one.

export function watchOpeningLink(): void {}

export function linkedLanguage(): string | undefined {
  return undefined;
}

export function useLinkedCode(): string | undefined {
  return undefined;
}

export function forgetLinkedCode(): void {}

export function endLinkPreview(): void {}

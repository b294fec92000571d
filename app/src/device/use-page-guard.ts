/** On a phone, every way of leaving a screen already goes through the navigator. */
export function usePageGuard(_isEnabled: boolean, _onBack: () => void): void {}

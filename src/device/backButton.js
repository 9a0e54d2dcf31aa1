/** The navigator and the modal hear Android's back button themselves. */
export function useBackButton() {}

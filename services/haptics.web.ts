export function buzzSaved(): void {
  navigator.vibrate?.(10);
}

export interface Haptics {
  confirmAction(): void;
}

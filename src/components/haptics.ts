import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playSaveHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export type Haptics = {
  playFeedback: (feedback: HapticFeedback) => void;
};

export const TONE_CLASSES = {
  neutral: 'bg-subtle text-foreground',
  primary: 'bg-primary-tint text-primary',
  success: 'bg-success-tint text-success',
  warning: 'bg-warning-tint text-warning',
  danger: 'bg-danger-tint text-danger',
  progress: 'bg-progress-tint text-progress',
};

export type Tone = keyof typeof TONE_CLASSES;

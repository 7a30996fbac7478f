@import 'tailwindcss' source('.');
@import '@fontsource-variable/inter';

/* The app's design tokens. Tailwind's own palette is off, so that no other colour can be used. */
@theme {
  --font-sans: 'Inter Variable', system-ui, sans-serif;

  --color-*: initial;
  --color-page: light-dark(#f9fafb, #111827);
  --color-card: light-dark(#ffffff, #1f2937);
  --color-subtle: light-dark(#f3f4f6, #374151);
  --color-foreground: light-dark(#111827, #f9fafb);
  --color-muted: light-dark(#4b5563, #b0b7c3);
  --color-border: light-dark(#e5e7eb, #374151);
  --color-input-border: light-dark(#d1d5db, #4b5563);
  --color-overlay: rgb(17 24 39 / 0.6);
  --color-on-button: #ffffff;
  --color-primary: light-dark(#1e40af, #93c5fd);
  --color-primary-button: light-dark(#1e40af, #2563eb);
  --color-primary-tint: light-dark(#dbeafe, #1e3a8a);
  --color-success: light-dark(#047857, #6ee7b7);
  --color-success-tint: light-dark(#d1fae5, #064e3b);
  --color-warning: light-dark(#92400e, #fde68a);
  --color-warning-tint: light-dark(#fef3c7, #78350f);
  --color-danger: light-dark(#b91c1c, #fecaca);
  --color-danger-button: #dc2626;
  --color-danger-tint: light-dark(#fee2e2, #7f1d1d);
  --color-progress: light-dark(#5b21b6, #ddd6fe);
  --color-progress-tint: light-dark(#ede9fe, #4c1d95);
  --color-star: #f59e0b;
}

@layer base {
  :root {
    color-scheme: light dark;
  }

  * {
    @apply border-border;
  }

  body {
    @apply bg-page text-sm text-foreground antialiased;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }

  .lucide {
    @apply shrink-0;
  }
}

@layer components {
  .form-control {
    @apply min-h-11 rounded-lg border border-input-border bg-card px-3 py-2.5 placeholder:text-muted focus-visible:-outline-offset-1 aria-invalid:border-danger aria-invalid:outline-danger;
  }

  .text-link {
    @apply relative rounded-sm font-medium text-primary hover:underline;
  }

  /* Keeps a user's line breaks, and wraps a word of any length. */
  .user-text {
    @apply wrap-anywhere whitespace-pre-wrap;
  }
}

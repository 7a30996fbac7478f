import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** Every path except `/` and `/admin/…`. In production the API shares the page's origin too. */
const API_PATH_PATTERN = '^/(?!$|admin\\b)';

export default defineConfig({
  base: '/admin/',
  plugins: [react(), tailwindcss()],
  resolve: { tsconfigPaths: true },
  // The libraries get chunks of their own, which stay cached from one release to the next.
  build: {
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ },
            // `$initial` excludes lazily imported libraries, such as Recharts.
            { name: 'libraries', test: /node_modules/, tags: ['$initial'] },
          ],
        },
      },
    },
  },
  server: { proxy: { [API_PATH_PATTERN]: `http://127.0.0.1:${process.env.PORT ?? 3000}` } },
});

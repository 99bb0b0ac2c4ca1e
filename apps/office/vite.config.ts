import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// As many small files, the code that pages share would hold up a page's own requests for data.
const codeSplitting = { groups: [{ name: 'shared', minShareCount: 2 }] };

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  build: { rolldownOptions: { output: { codeSplitting } } },
});

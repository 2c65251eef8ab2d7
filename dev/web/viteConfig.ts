import react from '@vitejs/plugin-react';
import type { InlineConfig, ProxyOptions } from 'vite';
import { AIRPLANE_COOKIE } from './airplaneCookie.ts';

const SERVER_PATHS =
  '^/(v1|dev|videos|privacy|terms|delete-account|openapi\\.json|\\.well-known)(/|$)';

// The libraries' own browser builds.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export function viteConfig(mode: 'development' | 'production'): InlineConfig {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    configFile: false,
    root: import.meta.dirname,
    mode,
    logLevel: 'error',
    plugins: [react()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    // op-sqlite's worker also names its wasm file in a way meant for Metro, which never runs here.
    worker: { format: 'es', rolldownOptions: { external: /opsqlite-web-wasm-asset/ } },
  };
}

/** The preview and the server share one origin, so the server needs no CORS for it. */
export function proxyTo(serverUrl: string): Record<string, ProxyOptions> {
  return {
    [SERVER_PATHS]: {
      target: serverUrl,
      // The video element does not use the app's `Http` port, so airplane mode stops it here.
      bypass: (request) => {
        const isGrounded = request.headers.cookie?.includes(`${AIRPLANE_COOKIE}=true`);
        return isGrounded && request.url?.startsWith('/videos/') ? false : undefined;
      },
    },
  };
}

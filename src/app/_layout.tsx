export { RenderErrorScreen as ErrorBoundary } from '@/shell/fallback-screens';
export { RootLayout as default } from '@/shell/root-layout';
export { ROOT_STACK_SETTINGS as unstable_settings } from '@/shell/root-stack';

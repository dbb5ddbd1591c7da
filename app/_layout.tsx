export { RenderErrorScreen as ErrorBoundary } from '@/components/errors/render-error-screen'
export { RootNavigator as default } from '@/components/navigation/root-navigator'

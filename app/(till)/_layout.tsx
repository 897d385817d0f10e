export { CrashScreen as ErrorBoundary } from '@/components/layout/DeadEnds';
export { SignedInFrame as default } from '@/components/layout/SignedInFrame';

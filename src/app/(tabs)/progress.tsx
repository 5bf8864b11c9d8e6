export { ProgressScreen as default } from '@/components/progress/overview/ProgressScreen';

export { QueueScreen as default } from '@/features/grading/queue/queue-screen';

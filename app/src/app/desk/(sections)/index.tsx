export { QueueScreen as default } from '../../../features/operator/queue/queue-screen';

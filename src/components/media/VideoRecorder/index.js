export { VideoRecorder } from './VideoRecorder';

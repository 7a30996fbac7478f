// Metro serves an on-demand import only from inside this directory, so the entry imports this file.
export { createNativeServices } from '@/platform/native/create-native-services';

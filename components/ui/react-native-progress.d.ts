// The package ships types for its index only.
declare module 'react-native-progress/Circle' {
  export { Circle as ProgressCircle } from 'react-native-progress';
}

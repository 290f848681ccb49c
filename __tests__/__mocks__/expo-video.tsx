import { useState } from 'react';
import { View } from 'react-native';

// Jest applies this to every test, since expo-video needs its native module on import.

export function useVideoPlayer(source, setUpPlayer) {
  const [player] = useState(() => {
    const newPlayer = {
      source,
      playing: false,
      play: () => (newPlayer.playing = true),
      pause: () => (newPlayer.playing = false),
    };
    setUpPlayer?.(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(props) {
  return <View testID="video" {...props} />;
}

import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { colors } from '../../theme';

// Equal to imageWidth of the expo-splash-screen plugin in app.json, so that the two splash screens match.
const IMAGE_SIZE = 200;

export function SplashScreen(): ReactElement {
  return (
    <View style={styles.container} testID="splash-screen">
      <Image source={require('../../../assets/splash-icon.png')} style={styles.image} alt="Kkachi" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE },
});

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { stylePropType } from './propTypes';

/** The root view of a screen. It sets the status bar's text colour while the screen has focus. */
export function Screen({ statusBarStyle = 'dark', style, children }) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, style]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
    </View>
  );
}

Screen.propTypes = {
  statusBarStyle: PropTypes.oneOf(['dark', 'light']),
  style: stylePropType,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.surface } });

import { StyleSheet } from 'react-native';

import { colors } from '../theme';

export const styles = StyleSheet.create({ screen: { backgroundColor: colors.text } });

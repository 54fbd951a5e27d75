import {LinearGradient} from 'expo-linear-gradient';
import styled from 'styled-components/native';

/** Fills its parent, from top left to bottom right. */
export const Gradient = styled(LinearGradient).attrs({start: {x: 0, y: 0}, end: {x: 1, y: 1}})`
  position: absolute;
  inset: 0;
`;

import { testRelease } from './suite';

testRelease('ios');

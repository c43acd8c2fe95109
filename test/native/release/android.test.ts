import { testRelease } from './suite';

testRelease('android');

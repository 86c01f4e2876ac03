import { testLaunches } from './support/launchMatrix';

testLaunches('android');

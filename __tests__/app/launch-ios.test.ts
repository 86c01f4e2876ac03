import { testLaunches } from './support/launchMatrix';

testLaunches('ios');

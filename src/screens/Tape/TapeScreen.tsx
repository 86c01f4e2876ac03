import { Tape } from './components/Tape';

export function TapeScreen() {
  return <Tape />;
}

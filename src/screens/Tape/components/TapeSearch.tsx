import { SearchField } from '../../../components/fields/SearchField';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { tapeSearched } from '../../../store/tape/viewSlice';

/** Follows the query by itself, so that a letter leaves the screen's frame alone. */
export function TapeSearch() {
  const dispatch = useAppDispatch();
  const query = useAppSelector(state => state.tapeView.filter.query);
  return (
    <SearchField
      label="Search formula, result or note"
      value={query}
      onChange={text => dispatch(tapeSearched(text))}
    />
  );
}

import { AgendaRow } from './AgendaRow';

export function AgendaItem({ item, ...rowProps }) {
  const { id, title, done, repeats, outcome, carriedTo } = item;
  const carriedToStartAt = carriedTo?.startAt;
  return <AgendaRow {...{ id, title, done, repeats, outcome, carriedToStartAt }} {...rowProps} />;
}

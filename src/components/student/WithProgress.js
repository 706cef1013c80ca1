import { useProgress } from '../../hooks/useProgress';
import { Pending } from '../Loaded';
import { Page } from '../Page';

/** For a form that needs the student's progress before it can draw its own page. */
export function WithProgress({ title, form: Form, onDone }) {
  const query = useProgress();
  if (query.data) return <Form title={title} progress={query.data} onDone={onDone} />;
  return (
    <Page title={title}>
      <Pending query={query} />
    </Page>
  );
}

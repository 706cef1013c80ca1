import { OptionGroup } from '../OptionGroup';

export function ProfileChooser({ profiles, ...props }) {
  const names = new Map(profiles.map(({ id, name }) => [id, name]));
  return <OptionGroup options={[...names.keys()]} nameOf={(id) => names.get(id)} {...props} />;
}

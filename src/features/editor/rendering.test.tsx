import { openEditor, togglePicks } from '../../../test/editorActions';
import { launchApp, setUpApp } from '../../../test/renderApp';
import * as EditorFooter from './EditorFooter';
import * as EditorForm from './EditorForm';
import * as EditorHeader from './EditorHeader';
import * as EditorTools from './EditorTools';
import * as ModeSwitch from './ModeSwitch';
import * as NameField from './NameField';
import * as PlenoRow from './PlenoRow';
import * as SignRow from './SignRow';

const MODULES = {
  EditorFooter,
  EditorForm,
  EditorHeader,
  EditorTools,
  ModeSwitch,
  NameField,
  PlenoRow,
  SignRow,
};

it('renders only the toggled row and the footer again', async () => {
  const spies = Object.entries(MODULES).map(([name, module]) => [name, jest.spyOn(module, name)]);
  const { device } = setUpApp();
  await launchApp(device);
  await openEditor('Multiple');
  jest.clearAllMocks();

  togglePicks(['', '', 'X']);

  const renders = spies.flatMap(([name, spy]) =>
    spy.mock.calls.map(([props]) => [name, props.match?.position]),
  );
  expect(renders).toEqual([
    ['EditorFooter', undefined],
    ['SignRow', 3],
  ]);
});

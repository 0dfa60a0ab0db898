import { readdirSync } from 'node:fs';

import { render, screen } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { View } from 'react-native';

import { runningTaskCount } from '@/src/components/dialogs/dialogStack';
import { DoubleTapGuard } from '@/src/components/DoubleTapGuard';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { Slider } from '@/src/components/Slider';
import { Touchable } from '@/src/components/Touchable';
import { TouchBlocker } from '@/src/components/TouchBlocker';
import { waitForMs } from '@/src/utils/tasks';

import { audio } from './fakes/audio';
import { storage } from './fakes/files';
import { authorizeUser, USER } from './fakes/storeServer';
import { openLink } from './fakes/system';
import { exportProject, openTestProject, publishPack, waitForBrowserPage, waitUntil } from './support/application';
import {
  dispatchLayouts,
  LAYOUT,
  pressFinger,
  renderEntry,
  tapView,
  waitForLabel,
  waitForText,
} from './support/screens';

const ROUTE_FILES = readdirSync('app', { recursive: true }).filter((path) => /(^|\/)[^/_+]+\.tsx$/.test(path));
/** Without the parameters of a sign-in, this route shows an error. */
const CALLBACK_ROUTE_FILE = 'auth/callback.tsx';

const getApplication = () => screen.UNSAFE_root.findAll((node) => node.props.application)[0].props.application;
const getFirstId = (collection) => [...collection.getState().items.keys()][0];

function getRoutePath(file, parameters) {
  return `/${file}`.replace(/\/\(\w+\)|index\.tsx$|\.tsx$/g, '').replace(/\[(\w+)\]/g, (_, name) => {
    expect(parameters).toHaveProperty(name);
    return parameters[name];
  });
}

async function openRoute(path) {
  router.navigate(path);
  await dispatchLayouts();
  await waitUntil(() => expect(screen.UNSAFE_queryAllByType(LoadingState).length).toBe(0));
  await dispatchLayouts();
}

/** Stores a project with a finished export, and returns the ids of both. */
async function storeExportedProject() {
  const editor = await openTestProject(getApplication());
  const { id: jobId, projectId } = await exportProject(getApplication(), editor, { mode: 'stems' });
  await editor.close();
  return { jobId, projectId };
}

test('the production entry opens the demo and renders every route', async () => {
  const { id: packId } = await publishPack();
  await renderEntry();
  await tapView(await waitForLabel('Open demo'));
  await waitForLabel(/^Pad A01, Kick/);
  const { kits, samples, projects } = getApplication().library;
  const demo = { packId, kitId: getFirstId(kits), sampleId: getFirstId(samples), projectId: getFirstId(projects) };
  const exported = await storeExportedProject();

  for (const file of ROUTE_FILES) {
    await openRoute(getRoutePath(file, file.includes('[jobId]') ? exported : demo));
    const Route = jest.requireActual(`@/app/${file}`).default;
    await waitUntil(() => expect([file, screen.UNSAFE_queryAllByType(Route).length > 0]).toEqual([file, true]));
    const route = screen.UNSAFE_getAllByType(Route).at(-1);
    const hasError = route.findAllByType(EmptyState).some(({ props }) => props.icon === 'error');
    const hasText = route.findAll((node) => node.type === 'Text').length > 0;
    expect({ file, hasText, hasError }).toEqual({ file, hasText: true, hasError: file === CALLBACK_ROUTE_FILE });
  }
});

test.each(['while the page is open', 'after the page was dismissed'])(
  'the chopwax:// redirect signs in %s',
  async (timing) => {
    await renderEntry();
    await openRoute('/account');
    (await waitForLabel('Sign in with e-mail')).props.onAccessibilityTap();
    const page = await waitForBrowserPage();
    const redirectUrl = authorizeUser(page.url);
    expect(redirectUrl).toMatch(/^chopwax:\/\/auth\/callback\?/);
    if (timing === 'while the page is open') page.redirectTo(redirectUrl);
    else {
      page.dismiss();
      await waitForMs(0);
      openLink(redirectUrl);
    }
    await waitForText(USER.email);
  },
);

test('Play responds while a pad is held, and the pad’s gesture closes when its finger lifts', async () => {
  await renderEntry();
  const { projectId } = await storeExportedProject();
  await openRoute(`/project/${projectId}/pads`);
  await waitUntil(() => expect(audio.contexts.at(-1).isAudible).toBe(true));
  const finger = await pressFinger(await waitForLabel(/^Pad A01/), { y: LAYOUT.height - 10 });
  await waitUntil(() => expect(audio.audibleSourceCount).toBe(1));
  await tapView(await waitForLabel('Play'), { id: 1, x: 100 });
  await waitUntil(() => expect(audio.audibleSourceCount).toBeGreaterThan(1));
  expect(finger.openGestures.size).toBe(1);
  await finger.liftFinger();
  expect(finger.openGestures.size).toBe(0);
});

test('Share opens one sheet, however often it is tapped before the sheet closes', async () => {
  await renderEntry();
  const { projectId, jobId } = await storeExportedProject();
  await openRoute(`/project/${projectId}/exports/${jobId}`);
  const button = await waitForLabel('Share ZIP');
  for (const x of [200, 200, 300]) await tapView(button, { x });
  await waitUntil(() => expect([runningTaskCount.getState(), storage.sharedFiles.length]).toEqual([0, 1]));
  storage.sharedFiles[0].closeSheet();
  await waitForMs(0);
  await tapView(button, { x: 300 });
  await waitUntil(() => expect(storage.sharedFiles).toHaveLength(2));
});

describe('a control', () => {
  function renderControl(element) {
    render(
      <View>
        {element}
        <DoubleTapGuard />
      </View>,
    );
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    return screen.getByLabelText('Control');
  }

  test('is pressed once by a touch, by VoiceOver, and by TalkBack or a keyboard', async () => {
    const onPress = jest.fn();
    const view = renderControl(<Touchable aria-label="Control" onPress={onPress} />);
    const responderEvent = { persist() {}, currentTarget: { measure() {} }, nativeEvent: { changedTouches: [{}] } };
    view.props.onResponderGrant(responderEvent);
    await tapView(view, { y: 100 });
    view.props.onResponderRelease(responderEvent);
    expect(onPress).toHaveBeenCalledTimes(1);
    view.props.onAccessibilityTap();
    view.props.onClick({ nativeEvent: {} });
    expect(onPress).toHaveBeenCalledTimes(3);
  });

  test('is covered after a debounced press by a view with a gesture, which Android does not skip', async () => {
    await tapView(renderControl(<Touchable aria-label="Control" isDebounced />), { y: 200 });
    const blocker = await waitUntil(() => screen.UNSAFE_getByType(TouchBlocker).findByType(View));
    expect((await pressFinger(blocker)).openGestures.size).toBe(1);
  });

  test('that is a slider is adjustable by a screen reader, and ends its gesture if it unmounts during a drag', async () => {
    const events = [];
    const handlers = {
      onChangeStart: () => events.push('start'),
      onChange: (value) => events.push(value),
      onChangeEnd: () => events.push('end'),
    };
    const view = renderControl(
      <Slider label="Control" value={0} min={0} max={10} step={1} formatValue={String} {...handlers} />,
    );
    await dispatchLayouts();
    expect([view.props.accessibilityRole, view.props.role]).toEqual(['adjustable', undefined]);
    view.props.onAccessibilityAction({ nativeEvent: { actionName: 'increment' } });
    await (await pressFinger(view)).dragTo(LAYOUT.width);
    screen.unmount();
    expect(events).toEqual(['start', 1, 'end', 'start', 10, 'end']);
  });
});

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  FlatList,
  Keyboard,
  TextInput,
} from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ChangePasswordSheet } from '@/components/account/sheets/ChangePasswordSheet';
import { YearSheet } from '@/components/analysis/annual/YearSheet';
import { PeriodSheet } from '@/components/calendar/PeriodSheet';
import { RenameConversationSheet } from '@/components/chat/RenameConversationSheet';
import { TileDrawer } from '@/components/navigation/TileDrawer';
import { DateSheet } from '@/components/pickers/DateSheet';
import { ReminderTimeSheet } from '@/components/reminders/ReminderTimeSheet';
import { renderDraggableScrollView } from '@/components/ui/DraggableScrollView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ServicesContext } from '@/lib/platform/services/services-context';

const PANEL_SIZE = 300;
const LONG_DRAG = { translationY: 200, velocityY: 0 };
const OPEN_POSITION = { transform: [{ translateY: 0 }] };

const onClose = jest.fn();
const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible');
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

const getPanel = () => screen.getByTestId('sliding-panel');
const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1500));

async function renderLayer(layer) {
  renderRouter({ index: () => layer });
  const layout = { y: Dimensions.get('window').height - PANEL_SIZE, width: PANEL_SIZE };
  fireEvent(getPanel(), 'layout', { nativeEvent: { layout } });
  await finishAnimations();
}

function renderSheet({ children = <Text>Content</Text>, ...props } = {}) {
  return renderLayer(
    <Sheet title="Title" onClose={onClose} {...props}>
      {children}
    </Sheet>,
  );
}

function fireDrag(gestureId, movement, finalState = State.END) {
  fireGestureHandler(getByGestureTestId(gestureId), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, ...movement },
    { state: finalState, ...movement },
  ]);
}

async function dragPanel(gestureId, movement, finalState) {
  fireDrag(gestureId, movement, finalState);
  await finishAnimations();
}

async function scrollContentTo(y) {
  const size = { width: PANEL_SIZE, height: PANEL_SIZE };
  fireEvent.scroll(screen.getByText('Content'), {
    nativeEvent: { contentOffset: { y }, contentSize: size, layoutMeasurement: size },
  });
  await finishAnimations();
}

/** `fireGestureHandler` always ends its gesture, so a drag in progress needs single events. */
function emitHeaderDragEvent(eventName, event) {
  const { handlerTag } = getByGestureTestId('header-drag');
  DeviceEventEmitter.emit(eventName, { handlerTag, ...event });
  return finishAnimations();
}

async function holdHeaderAt(translationY) {
  const state = State.ACTIVE;
  await emitHeaderDragEvent('onGestureHandlerStateChange', { oldState: State.BEGAN, state });
  await emitHeaderDragEvent('onGestureHandlerEvent', { state, translationY });
}

beforeEach(() => {
  onClose.mockClear();
  dismissKeyboard.mockClear();
  isKeyboardVisible.mockReturnValue(false);
});

describe('during a drag', () => {
  beforeEach(() => renderSheet());

  test('the sheet follows the finger', async () => {
    await holdHeaderAt(75);

    expect(getPanel()).toHaveAnimatedStyle({ transform: [{ translateY: 75 }] });
  });

  test('the scrim fades in proportion', async () => {
    await holdHeaderAt(PANEL_SIZE / 4);

    const scrim = screen.getByTestId('scrim', { includeHiddenElements: true });
    expect(scrim).toHaveAnimatedStyle({ opacity: 0.75 });
  });

  test('the sheet does not rise above its open position', async () => {
    await holdHeaderAt(-50);

    expect(getPanel()).toHaveAnimatedStyle(OPEN_POSITION);
  });

  test('an open keyboard is hidden, and the sheet stays in position', async () => {
    isKeyboardVisible.mockReturnValue(true);

    await holdHeaderAt(200);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    expect(getPanel()).toHaveAnimatedStyle(OPEN_POSITION);
  });
});

describe('a sheet closes after', () => {
  test.each([
    ['a slow drag past a third of its height', { translationY: 110, velocityY: 0 }],
    ['a short fling', { translationY: 30, velocityY: 900 }],
  ])('%s', async (_name, movement) => {
    await renderSheet();

    await dragPanel('header-drag', movement);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a drag of its header while the content is scrolled', async () => {
    await renderSheet();
    await scrollContentTo(40);

    await dragPanel('header-drag', LONG_DRAG);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a drag with no animation when motion is reduced', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await renderSheet();

    fireDrag('header-drag', LONG_DRAG);
    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a sheet stays open after', () => {
  function expectOpenSheet() {
    expect(onClose).not.toHaveBeenCalled();
    expect(getPanel()).toHaveAnimatedStyle(OPEN_POSITION);
  }

  test.each([
    ['a slow drag short of a third of its height', { translationY: 90, velocityY: 0 }, State.END],
    ['a long drag that ends in an upward fling', { translationY: 200, velocityY: -900 }, State.END],
    ['a drag that the system cancels', LONG_DRAG, State.CANCELLED],
  ])('%s', async (_name, movement, finalState) => {
    await renderSheet();

    await dragPanel('header-drag', movement, finalState);

    expectOpenSheet();
  });

  test.each(['header-drag', 'content-drag'])(
    'a %s while closing is disabled',
    async (gestureId) => {
      await renderSheet({ isCloseDisabled: true });

      await dragPanel(gestureId, LONG_DRAG);

      expectOpenSheet();
    },
  );

  test('a drag that ends before the JavaScript thread has hidden the keyboard', async () => {
    await renderSheet();
    isKeyboardVisible.mockReturnValue(true);

    await dragPanel('header-drag', LONG_DRAG);
    await finishAnimations();

    expectOpenSheet();
  });

  test('a drag on the reminder’s wheels', async () => {
    await renderLayer(
      <ReminderTimeSheet initialTime="08:00" clockFormat="24-hour" onClose={onClose} />,
    );

    await dragPanel('content-drag', LONG_DRAG);

    expectOpenSheet();
  });
});

describe.each([
  ['rename', RenameConversationSheet, { conversation: { title: 'Moon' } }],
  ['password', ChangePasswordSheet, {}],
  ['date', DateSheet, { initialDate: '2027-01-09' }],
  ['calendar period', PeriodSheet, { unit: 'year', initialDate: '2027-01-09' }],
  ['annual chart’s year', YearSheet, { birthYear: 1990, runningYear: 2026 }],
])('the %s sheet', (_name, FormSheet, props) => {
  async function typeIntoFirstInput() {
    fireEvent.changeText(screen.UNSAFE_getAllByType(TextInput)[0], 'Typed text');
    await finishAnimations();
  }

  beforeEach(() =>
    renderLayer(
      <ServicesContext value={{}}>
        <QueryClientProvider client={new QueryClient()}>
          <FormSheet {...props} onClose={onClose} />
        </QueryClientProvider>
      </ServicesContext>,
    ),
  );

  test('without typed text closes after a drag', async () => {
    await dragPanel('content-drag', LONG_DRAG);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('with typed text stays open after a drag', async () => {
    await typeIntoFirstInput();

    await dragPanel('content-drag', LONG_DRAG);

    expect(onClose).not.toHaveBeenCalled();
  });

  test('with typed text stays open after a tap on the scrim', async () => {
    await typeIntoFirstInput();

    fireEvent(screen.getByTestId('scrim', { includeHiddenElements: true }), 'responderRelease');

    expect(onClose).not.toHaveBeenCalled();
  });

  test('with typed text closes on its Close button', async () => {
    await typeIntoFirstInput();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test('a sheet returns when its onClose leaves it mounted', async () => {
  await renderSheet();

  await dragPanel('header-drag', LONG_DRAG);
  await finishAnimations();

  expect(getPanel()).toHaveAnimatedStyle(OPEN_POSITION);
});

const list = (
  <FlatList
    data={['Content']}
    renderItem={({ item }) => <Text>{item}</Text>}
    renderScrollComponent={renderDraggableScrollView}
  />
);

test.each([
  ['content', {}],
  ['a list', { isScrollable: false, children: list }],
])('%s drags its sheet only when scrolled to the top', async (_name, props) => {
  await renderSheet(props);

  await scrollContentTo(40);
  await dragPanel('content-drag', LONG_DRAG);
  expect(onClose).not.toHaveBeenCalled();

  await scrollContentTo(0);
  await dragPanel('content-drag', LONG_DRAG);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the drawer closes after a drag to the left', async () => {
  await renderLayer(<TileDrawer onClose={onClose} />);

  await dragPanel('content-drag', { translationX: -200, velocityX: 0 });

  expect(onClose).toHaveBeenCalledTimes(1);
});

import { FlashList } from '@shopify/flash-list';

import {
  buildMathStudent,
  createAttendanceApi,
  getCardLabels,
  renderHomeScreen,
} from '../../../dev/testing/home';
import { advanceTime } from '../../../dev/testing/render';
import { CountBoxRow, SwipeAction } from '../../components';

jest.mock('@shopify/flash-list', () => {
  const { createElement } = jest.requireActual('react');
  const actual = jest.requireActual('@shopify/flash-list');
  return { ...actual, FlashList: jest.fn((props) => createElement(actual.FlashList, props)) };
});
jest.mock('../../components/SwipeAction', () => ({
  SwipeAction: jest.fn(jest.requireActual('../../components/SwipeAction').SwipeAction),
}));
jest.mock('../../components/CountBox', () => {
  const actual = jest.requireActual('../../components/CountBox');
  return { ...actual, CountBoxRow: jest.fn(actual.CountBoxRow) };
});

const students = Array.from({ length: 2_000 }, (_, index) => buildMathStudent(`Student ${index}`));

/** Each card renders one `SwipeAction`, whose child's label starts with the student's name. */
function getRenderedCardNames() {
  const labels = jest
    .mocked(SwipeAction)
    .mock.calls.map(([{ children }]) => (children as React.JSX.Element).props['aria-label']);
  return labels.map((label: string) => label.split(',')[0]);
}

async function renderLargeList() {
  const result = await renderHomeScreen(createAttendanceApi(students));
  // FlashList mounts its off-screen rows over several frames.
  await advanceTime(1_000);
  jest.clearAllMocks();
  return result;
}

describe('Home with 2,000 students', () => {
  it('mounts only the cards near the viewport', async () => {
    await renderLargeList();

    expect(getCardLabels().length).toBeGreaterThan(0);
    expect(getCardLabels().length).toBeLessThan(50);
  });

  it('re-renders one card and the counts, not the list, on a mark', async () => {
    const { selectStatus } = await renderLargeList();

    await selectStatus('Student 3', 'Arrived');

    // One render is for the optimistic change, and one for the saved record.
    expect(getRenderedCardNames()).toEqual(['Student 3', 'Student 3']);
    expect(CountBoxRow).toHaveBeenCalledTimes(2);
    expect(FlashList).not.toHaveBeenCalled();
  });

  it('re-renders one card and the counts, not the list, on a live event', async () => {
    const { emitRecord } = await renderLargeList();

    await emitRecord({ studentId: students[3]!.studentId });

    expect(getRenderedCardNames()).toEqual(['Student 3']);
    expect(CountBoxRow).toHaveBeenCalledTimes(1);
    expect(FlashList).not.toHaveBeenCalled();
  });
});

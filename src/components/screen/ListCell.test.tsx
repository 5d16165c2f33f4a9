import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 200 } } };

let onLayout;
let emitLayout;

beforeEach(() => {
  onLayout = jest.fn();
  render(<ListCell onLayout={onLayout} />);
  emitLayout = screen.root.props.onLayout;
});

describe('ListCell', () => {
  it('forwards a layout event while it is mounted', () => {
    emitLayout(LAYOUT_EVENT);

    expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
  });

  it('drops a layout event after it has unmounted', () => {
    screen.unmount();

    emitLayout(LAYOUT_EVENT);

    expect(onLayout).not.toHaveBeenCalled();
  });
});

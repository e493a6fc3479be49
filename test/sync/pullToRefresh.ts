import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

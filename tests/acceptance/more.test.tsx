import { screen } from '@testing-library/react-native';

import { launchOnNewDevice, pressButton } from '@tests/support/testApp';

describe('More', () => {
  it.each([
    [/^History/, '/history'],
    [/^Insights/, '/insights'],
    [/^Tags/, '/tags'],
    [/^Comparisons/, '/comparisons'],
    [/^Review/, '/review'],
    [/^Guided practices/, '/practices'],
    [/^Plans and status/, '/plans'],
    [/^Settings/, '/settings'],
    [/^Backup/, '/backup'],
    [/^About/, '/about'],
  ])('links %s to %s', async (rowName, expectedPath) => {
    await launchOnNewDevice('/more');

    await pressButton(rowName);

    expect(screen).toHavePathname(expectedPath);
    expect(screen.queryByText('This page is not here')).toBeNull();
  });

  it('shows the status of the plan', async () => {
    await launchOnNewDevice('/more', { hasPremium: true });

    expect(
      screen.getByRole('button', { name: /^Plans and status, Premium until/ }),
    ).toBeOnTheScreen();
  });
});

import { expect, test } from '../support/fixtures';
import { publishOpenMatchday } from '../support/matchdays';

test('odds that staff import appear in Match info, opened from the editor', async ({
  app,
  admin,
}) => {
  const { homeTeam, awayTeam, kickoff } = (await publishOpenMatchday(admin)).matches[0];
  const row = `SP1,${kickoff.slice(0, 10)},${homeTeam},${awayTeam},1.9,3.8,3.8`;
  await admin.importFile('football-data', `Div,Date,HomeTeam,AwayTeam,AvgH,AvgD,AvgA\n${row}\n`);
  await app.startOnboarded();

  await app.getButton('New coupon').tap();
  await app.getButton(`Match 1, ${homeTeam} v ${awayTeam}`).tap();

  await expect(app.getText('Head-to-head')).toBeVisible();
  await expect(app.getText('50%')).toBeVisible();
  await expect(app.getText(/^Percentages from betting odds/)).toBeVisible();
});

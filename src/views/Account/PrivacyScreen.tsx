import type { ReactElement } from 'react';

import { HelpSection } from '../../components/Account/HelpSection';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { TitleBlock } from '../../components/Common/TitleBlock';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <ScreenScrollView>
        <TitleBlock title="Your name is never shown with your ratings" />
        <HelpSection
          icon="users"
          title="What colleagues see"
          text="Your display name, whether you have submitted, and the team’s combined figures. Nobody sees your own ratings or which risks you added, not even the review’s owner. Only the owner, and the person who invited you, see your email address."
        />
        <HelpSection
          icon="layers"
          title="Figures update in batches"
          text="If results moved with every submission, anyone watching could tell what you answered. So they update with every third one, and a breakdown of ratings needs at least three raters."
        />
        <HelpSection
          icon="alert-circle"
          title="Small groups"
          text="In a small group, colleagues may still work ratings out. With two raters, each can tell the other’s answer from the average, and a round’s last update can add a single submission."
        />
        <HelpSection
          icon="database"
          title="What is stored"
          text="The server stores your email address, display name, libraries, reviews, answers, actions and a record of the emails it sent you. Your answers are stored with your account so that you can come back to them, and whoever runs the server could read them. This phone keeps a copy for offline use until you sign out."
        />
        <HelpSection
          icon="trash-2"
          title="Deleting your account"
          text="Your address, name, libraries and drafts are deleted, and the reviews you own are archived. Ratings you submitted stay in team results, with no link to you. So does text you wrote for a team, such as a risk or an action."
        />
      </ScreenScrollView>
    </Screen>
  );
}

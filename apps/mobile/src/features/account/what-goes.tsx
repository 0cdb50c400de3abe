import type { ReactNode } from 'react';
import { Card, SectionTitle } from '../../components/card';
import { Row } from '../../components/row';
import { Banner } from '../../components/states/banner';
import { useSession } from '../../core/session/session-state';

export function WhatGoes(): ReactNode {
  const { stage, me } = useSession();
  const signIn = (
    <Row icon="key" title="Your sign-in" caption="Your email, and any link to Apple or Google" />
  );
  if (stage === 'onboarding') {
    return (
      <Card>
        {signIn}
        <Row icon="images" title="Your photo" caption="If you’ve added one" />
      </Card>
    );
  }

  return (
    <>
      {me?.isPremium && (
        <Banner
          icon="card"
          tone="waiting"
          message="This doesn’t stop Premium from renewing. Cancel it in your app store first."
        />
      )}
      <SectionTitle>What goes</SectionTitle>
      <Card>
        <Row icon="person" title="Your profile" caption="With your location and your friends" />
        <Row icon="images" title="All your photos" caption="Those in chats and on events too" />
        <Row
          icon="calendar"
          title="Your plans"
          caption="Events you host are cancelled, and their guests are told. Your seats are freed"
        />
        {signIn}
      </Card>
      <SectionTitle>What stays</SectionTitle>
      <Card>
        <Row
          icon="chatbubbles"
          title="Messages and past events"
          caption="Others see them under “Deleted user”"
        />
        <Row
          icon="flag"
          title="Reports"
          caption="Moderators keep a copy of anything reported until they’ve reviewed it"
        />
      </Card>
    </>
  );
}

import { CATEGORIES } from '@single-shift/rules';
import { router } from 'expo-router';
import { CategoryIcon } from '../../components/category-icon';
import { LanguageChips } from '../../components/language-chips';
import { Screen } from '../../components/screen';
import { useLocalState } from '../../data/local-state';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { CalendarCheckIcon, GraduationCapIcon, ZapIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { IconLine } from '../../ui/rows';
import { Heading, Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { SIGN_IN, SIGN_UP } from './text';

const HEADLINE = {
  ja: '1日だけ働いて、\nその日に受け取る。',
  en: 'Work one shift.\nGet paid that day.',
};

const SHARED = {
  ja: 'ログインか登録のあと、共有されたシフトが開きます。',
  en: 'The shift that was shared with you opens once you have signed in or up.',
};

const PROMISES = [
  {
    icon: CalendarCheckIcon,
    title: { ja: '履歴書も面接もなし', en: 'No résumé, no interview' },
    body: {
      ja: '結婚式・ホテル・飲食店のシフトに、アプリから応募できます。',
      en: 'Apply for wedding, hotel and restaurant shifts in the app.',
    },
  },
  {
    icon: ZapIcon,
    title: { ja: '日払いに対応', en: 'Same-day pay' },
    body: {
      ja: '「日払いOK」のシフトは、働いた日に申請できます。',
      en: 'Ask for your pay on the day, for shifts marked “Daily pay OK”.',
    },
  },
  {
    icon: GraduationCapIcon,
    title: { ja: 'はじめてでも安心', en: 'Beginners welcome' },
    body: {
      ja: '未経験OKのシフトと、事前の研修があります。',
      en: 'Many shifts need no experience, and there is training beforehand.',
    },
  },
];

export function WelcomeScreen() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const hasShared = useLocalState((state) => state.sharedPostingId !== undefined);
  const footer = (
    <>
      {hasShared && <Callout text={t(SHARED)} />}
      <Button label={t(SIGN_UP)} onPress={() => router.push('/sign-up')} />
      <Button kind="secondary" label={t(SIGN_IN)} onPress={() => router.push('/sign-in')} />
    </>
  );
  return (
    <Screen root actions={<LanguageChips />} footer={footer}>
      <Card hero>
        <Column style={{ paddingVertical: space.lg }}>
          <Text bold color={colors.quietOnHero}>
            Single Shift
          </Text>
          <Heading color={colors.onHero} style={{ fontSize: 28, lineHeight: 40 }}>
            {t(HEADLINE)}
          </Heading>
          <Row wrap aria-hidden>
            {CATEGORIES.slice(0, 5).map((category) => (
              <CategoryIcon key={category} category={category} />
            ))}
          </Row>
        </Column>
      </Card>
      {PROMISES.map(({ icon, title, body }) => (
        <Card key={title.en}>
          <IconLine icon={icon} color={colors.primary}>
            <Text bold>{t(title)}</Text>
          </IconLine>
          <Text quiet>{t(body)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

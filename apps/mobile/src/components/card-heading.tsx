import type { Category } from '@single-shift/rules';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { CategoryIcon } from './category-icon';

export const CardHeading = ({
  category,
  title,
  subtitle,
}: {
  category: Category;
  title: string;
  subtitle: string;
}) => (
  <Row gap="md">
    <CategoryIcon category={category} />
    <Column gap="none" fill>
      <Text size="large" bold>
        {title}
      </Text>
      <Text size="small" quiet>
        {subtitle}
      </Text>
    </Column>
  </Row>
);

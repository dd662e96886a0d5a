import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';

interface FileCardProps {
  icon: IconName;
  fileName: string;
  description: string;
  isLocked?: boolean;
}

/** The file that an export will write. */
export function FileCard({
  icon,
  fileName,
  description,
  isLocked = false,
}: FileCardProps): ReactElement {
  return (
    <Card className="flex-row items-center gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-control bg-surfaceActive">
        <Icon name={icon} size={26} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {fileName}
        </Text>
        <Text variant="meta">{description}</Text>
      </View>
      {isLocked && <Badge label="Pro" icon="lock" />}
    </Card>
  );
}

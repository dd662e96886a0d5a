import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { formatProblem, type ImportProblem } from '../../formats/importProblems';

interface ProblemListProps {
  problems: readonly ImportProblem[];
  tone: 'error' | 'warning';
  /** How many rows show before "Show all". Defaults to every row. */
  collapsedCount?: number;
}

export function ProblemList({
  problems,
  tone,
  collapsedCount = Infinity,
}: ProblemListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownProblems = isExpanded ? problems : problems.slice(0, collapsedCount);
  return (
    <Card isList>
      {shownProblems.map((problem, index) => (
        <View key={index} className="flex-row gap-3 px-4 py-3">
          <Icon name={TONES[tone].icon} color={TONES[tone].color} />
          <Text className="flex-1">{formatProblem(problem)}</Text>
        </View>
      ))}
      {shownProblems.length < problems.length && (
        <Button
          label={`Show all ${problems.length}`}
          variant="ghost"
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

import { Card, Column, Divider, Row } from '../base';
import { Skeleton, SkeletonGroup } from '../feedback';

export function IntroductionSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="center" gap="sm">
        <Skeleton width={64} height={64} radius="card" />
        <Skeleton width="50%" height={24} />
        <Skeleton width="75%" />
      </Column>
      <Card>
        <RowSkeleton circleSize={44} />
        <Divider />
        <RowSkeleton circleSize={44} />
      </Card>
      <Card gap="lg">
        <Skeleton width="60%" height={18} />
        <RowSkeleton circleSize={24} />
        <RowSkeleton circleSize={24} />
        <RowSkeleton circleSize={24} />
      </Card>
    </SkeletonGroup>
  );
}

function RowSkeleton({ circleSize }) {
  return (
    <Row>
      <Skeleton width={circleSize} height={circleSize} radius="pill" />
      <Column flex={1} gap="sm">
        <Skeleton width="65%" />
        <Skeleton width="40%" />
      </Column>
    </Row>
  );
}

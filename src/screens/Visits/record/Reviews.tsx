import {useState} from 'react';
import {ChoiceField, RecordForm, TextField} from '../../../components/form';
import {Row} from '../../../components/lists/Row';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {Section} from '../../../components/detail/Section';
import {Text} from '../../../components/text/Text';
import {useRead} from '../../../hooks/useRead';
import {useSession} from '../../../hooks/useSession';
import {mayWrite} from '../../../entities/core/permissions';
import type {Visit} from '../../../entities/Visit';
import {REVIEW_OUTCOMES, VisitReview} from '../../../entities/VisitReview';
import {optionsOf, t} from '../../../locales';
import {formatInstant} from '../../../locales/format';
import {removeRecord} from '../../../services/database';
import {reviewsOf} from '../../../services/team/team';
import {outcomeStatus} from './flags';

export function Reviews({visit: {id: visitId, customerId, agentId}}: {visit: Visit}) {
    const {actor} = useSession();
    const reviews = useRead(reviewsOf, customerId, visitId).data;
    const [isOpen, setOpen] = useState(false);
    const mayReview = mayWrite(VisitReview, actor.role) && agentId !== actor.userId;
    if (!reviews || (reviews.length === 0 && !mayReview)) {
        return null;
    }
    return (
        <>
            <Section
                rows
                title={t('team.review')}
                emptyText={reviews.length === 0 && t('team.notReviewed')}
                actions={[mayReview && {label: t('team.addReview'), onPress: () => setOpen(true)}]}>
                {reviews.map(({id, reviewerName, createdAt, outcome, comment, syncState}) => (
                    <Row
                        key={id}
                        title={reviewerName}
                        subtitle={formatInstant(createdAt)}
                        status={outcomeStatus(outcome)}
                        syncState={syncState}>
                        {!!comment && <Text variant="bodyMedium">{comment}</Text>}
                    </Row>
                ))}
            </Section>
            {isOpen && (
                <RecordForm
                    entity={VisitReview}
                    title={t('team.addReview')}
                    draftKey={`review/${visitId}`}
                    initial={() => ({customerId, visitId, reviewerId: actor.userId})}
                    onSaved={({id}) => notifyWithUndo(t('common.saved'), () => removeRecord(VisitReview, id))}
                    onClose={() => setOpen(false)}>
                    <ChoiceField
                        name="outcome"
                        label={t('team.outcome')}
                        options={optionsOf('team.outcomes', REVIEW_OUTCOMES)}
                    />
                    <TextField name="comment" label={t('team.comment')} multiline />
                </RecordForm>
            )}
        </>
    );
}

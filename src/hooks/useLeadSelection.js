// Selecting many leads in a list and assigning them at once.
import chunk from 'lodash-es/chunk.js';
import union from 'lodash-es/union.js';
import xor from 'lodash-es/xor.js';
import { useCallback, useState } from 'react';
import { MAX_ASSIGNMENT_LEAD_COUNT } from '../../domain/leads';
import { chooseOption, showToast } from '../services/feedback';
import { createId } from '../utils/createId';
import { formatCount } from '../utils/formatCount';
import { useAction } from './useAction';
import { useAssigneeOptions } from './useAssigneeOptions';
import { useConfirmHandOver } from './useConfirmHandOver';
import { useSubmitWrite } from './useWrites';

/** `selectedIds` is null while the list is not in selection mode. */
export const useLeadSelection = () => {
  const submitWrite = useSubmitWrite();
  const options = useAssigneeOptions();
  const confirmHandOver = useConfirmHandOver();
  const [selectedIds, setSelectedIds] = useState(null);

  const [assignSelection] = useAction(async () => {
    const subject = formatCount(selectedIds.length, 'lead');
    const assigneeId = await chooseOption({
      title: `Assign ${subject} to`,
      options,
    });
    if (
      assigneeId === undefined ||
      !(await confirmHandOver(subject, assigneeId))
    ) {
      return;
    }
    for (const leadIds of chunk(selectedIds, MAX_ASSIGNMENT_LEAD_COUNT)) {
      await submitWrite('lead.assignMany', {
        id: createId(),
        leadIds,
        assigneeId,
      });
    }
    setSelectedIds(null);
    const { label } = options.find(option => option.value === assigneeId);
    showToast(
      assigneeId ? `${subject} assigned to ${label}` : `${subject} unassigned`,
    );
  });

  return {
    selectedIds,
    assignSelection,
    toggleLead: useCallback(
      lead => setSelectedIds(ids => xor(ids, [lead.id])),
      [],
    ),
    selectLeads: leads =>
      setSelectedIds(
        union(
          selectedIds,
          leads.map(lead => lead.id),
        ),
      ),
    endSelection: () => setSelectedIds(null),
  };
};

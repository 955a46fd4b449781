import type {ticketDraftSchema, TicketDraft} from '@curbmark/domain/ticket';
import type {Control} from 'react-hook-form';
import type {z} from 'zod';

export type TicketControl = Control<TicketDraft, unknown, z.output<typeof ticketDraftSchema>>;

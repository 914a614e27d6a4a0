import { priceOfLines } from "@halfmoon/domain/appointments/lines";
import { planOfferMark } from "@halfmoon/domain/openings/offers";
import { createCandidateRequest, type Candidate } from "@halfmoon/domain/openings/openings";
import { newId } from "../../services/ids";
import { useCommitBooking } from "../appointments/useCommitBooking";
import { useCommit } from "../editing/useCommit";
import { useSingleFlight } from "../editing/useSingleFlight";
import { useMessageQueue } from "../messages/useMessageQueue";

interface CandidateActions {
	sendOffer(candidate: Candidate): Promise<void>;
	bookCandidate(candidate: Candidate): Promise<void>;
}

export function useCandidateActions(): CandidateActions {
	const commit = useCommit();
	const commitBooking = useCommitBooking();
	const sendMessages = useMessageQueue();
	const runSingleFlight = useSingleFlight();

	const sendOffer = ({ client, appointment, search, placement }: Candidate): Promise<void> => {
		const { start, memberId } = placement;
		const priceCents = appointment?.priceCents ?? priceOfLines(search.lines);
		return sendMessages([
			{
				client,
				kind: "opening",
				visits: [{ start, memberId, services: search.lines, priceCents }],
				onSent: () => commit((book, context) => planOfferMark(book, context, client.id, start)),
			},
		]);
	};

	return {
		sendOffer,
		bookCandidate: (candidate) =>
			runSingleFlight(() => commitBooking(createCandidateRequest(candidate, newId))),
	};
}

/** The item that the viewer shows, as each kind of content needs to know it. */
export interface Viewing {
  id: string;
  title: string;
  /** False for staff and visitors, who record nothing. */
  isTracked: boolean;
  /** Call when the content is really open, which for a link is after the tap. */
  onOpen: () => void;
}

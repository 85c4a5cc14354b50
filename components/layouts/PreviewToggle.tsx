import { useAccessRequest } from '../../hooks/useAccessRequest';
import { useLayoutPreview, type PreviewRequirement } from '../../hooks/useLayoutPreview';
import { ACCESS_LABELS } from '../../services/common/access';
import type { FloatingLayout } from '../../services/model/layout';
import { Dialog, ToolButton } from '../ui';

const PROMPTS: Record<PreviewRequirement, { title: string; message: string; label: string }> = {
  OVERLAY: {
    title: `Allow “${ACCESS_LABELS.OVERLAY}”`,
    message: 'Knurl needs this permission to show your buttons over other apps.',
    label: 'Open settings',
  },
  ACCESSIBILITY: {
    title: 'Turn on the service',
    message: "The accessibility service draws your buttons, and it isn't running.",
    label: 'Turn on',
  },
};

export function PreviewToggle({ layout }: { layout: FloatingLayout }) {
  const { isActive, missingRequirement, setIsRequested } = useLayoutPreview(layout);
  const requestAccess = useAccessRequest();
  return (
    <>
      <ToolButton
        icon="eye"
        label="Preview"
        isChecked={isActive}
        onPress={() => setIsRequested(!isActive)}
      />
      {missingRequirement && (
        <Dialog
          title={PROMPTS[missingRequirement].title}
          message={PROMPTS[missingRequirement].message}
          actions={[
            {
              label: PROMPTS[missingRequirement].label,
              onPress: () => requestAccess(missingRequirement),
            },
          ]}
          onClose={() => setIsRequested(false)}
        />
      )}
    </>
  );
}
